import { useTranslation } from 'react-i18next';
import { StatusPanel, type Action, type IconName } from '../../components/kit';
import { searchUrl, siteName } from '../../features/browser/address';
import { useBrowser, usePage, useVisit } from '../../features/browser/context';
import type { PageProblem } from '../../features/browser/pageProblem';
import { usePlatform } from '../../features/platform/context';
import { Covered } from './Covered';
import { FloatingNotes } from './FloatingNotes';

export function WebPage() {
  const { PageView } = usePlatform();
  const { viewProps } = useVisit();
  const problem = usePage((page) => page.problem);
  return (
    <Covered by={problem && <ProblemPanel problem={problem} />}>
      {problem !== 'crashed' && <PageView {...viewProps} />}
      {!problem && <FloatingNotes />}
    </Covered>
  );
}

const icons: Record<PageProblem, IconName> = {
  offline: 'cloud-offline-outline',
  unreachable: 'planet-outline',
  insecure: 'lock-open-outline',
  notFound: 'trail-sign-outline',
  siteError: 'construct-outline',
  crashed: 'bandage-outline',
};

function ProblemPanel({ problem }: { problem: PageProblem }) {
  const { t } = useTranslation();
  const browser = useBrowser();
  const visit = useVisit();
  const site = siteName(usePage(({ url }) => url));

  const goBack = { label: t('browser.problem.goBack'), onPress: browser.goBack };
  const retry = {
    label: t(problem === 'crashed' ? 'browser.problem.reload' : 'common.retry'),
    onPress: browser.reload,
  };
  const showAnyway = { label: t('browser.problem.showAnyway'), onPress: () => visit.dismiss('problem') };
  const search = { label: t('browser.problem.searchInstead'), onPress: () => browser.open(searchUrl(site)) };
  const steps: Record<PageProblem, Action[]> = {
    offline: [retry],
    unreachable: [retry, search],
    insecure: [goBack, retry],
    notFound: [goBack, showAnyway],
    siteError: [retry, showAnyway],
    crashed: [retry],
  };
  const [action, secondaryAction] = steps[problem];

  return (
    <StatusPanel
      icon={icons[problem]}
      tone={problem === 'insecure' ? 'problem' : 'info'}
      title={t(`browser.problem.${problem}.title`)}
      message={t(`browser.problem.${problem}.message`, { site })}
      action={action}
      secondaryAction={secondaryAction}
    />
  );
}
