export const routeParams = {};
