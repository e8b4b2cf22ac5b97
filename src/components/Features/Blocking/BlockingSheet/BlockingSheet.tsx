import {useRetainedValue} from '../../../../hooks/useRetainedValue';
import {useAppSelector} from '../../../../redux/hooks';
import {
  selectAccessStatus,
  selectBlock,
} from '../../../../redux/selectors/blocking';
import Sheet from '../../../Modals/Sheet';
import AccessGuide from '../AccessGuide';
import AppList from '../AppList';
import BlockDetails from '../BlockDetails';
import BlockOptionsForm from '../BlockOptionsForm';
import LockConfirmation from '../LockConfirmation';
import type {BlockingFlow} from '../useBlockingFlow';

interface BlockingSheetProps {
  flow: BlockingFlow;
}

const PAGE_TITLES = {
  overview: 'Block Apps',
  apps: 'Apps to block',
  confirmation: 'Ready to lock in?',
};

function Overview({flow}: BlockingSheetProps) {
  const block = useAppSelector(selectBlock);
  const hasAccess = useAppSelector(selectAccessStatus) === 'granted';
  if (block) {
    return <BlockDetails block={block} flow={flow} />;
  }
  return hasAccess ? <BlockOptionsForm flow={flow} /> : <AccessGuide />;
}

/** One sheet with several pages, because iOS presents one modal at a time. */
export default function BlockingSheet({flow}: BlockingSheetProps) {
  const page = useRetainedValue(flow.page) ?? 'overview';
  return (
    <Sheet
      isOpen={flow.page !== null}
      title={PAGE_TITLES[page]}
      layout={page === 'apps' ? 'list' : 'form'}
      onClose={flow.closeSheet}>
      {page === 'overview' && <Overview flow={flow} />}
      {page === 'apps' && <AppList onDone={flow.openOverview} />}
      {page === 'confirmation' && <LockConfirmation flow={flow} />}
    </Sheet>
  );
}
