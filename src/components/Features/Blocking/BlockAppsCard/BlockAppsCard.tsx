import {useAppSelector} from '../../../../redux/hooks';
import {selectBlock} from '../../../../redux/selectors/blocking';
import BlockingSheet from '../BlockingSheet';
import RunningBlockCard from '../RunningBlockCard';
import SetupCard from '../SetupCard';
import {useBlockingFlow} from '../useBlockingFlow';

export default function BlockAppsCard() {
  const block = useAppSelector(selectBlock);
  const flow = useBlockingFlow();
  return (
    <>
      {block ? (
        <RunningBlockCard block={block} flow={flow} />
      ) : (
        <SetupCard flow={flow} />
      )}
      <BlockingSheet flow={flow} />
    </>
  );
}
