export const scenes = [
  {
    name: 'permission prompt',
    setup: { permissions: { localNetwork: undefined } },
    async arrange({ page }) {
      await page.getByRole('button', { name: 'Not connected' }).click();
      await page.getByRole('button', { name: 'Allow', exact: true }).waitFor();
    },
  },
];
