import { observer } from 'mobx-react';
import { CaptureFrame } from '../../components/capture/capture-frame';
import type { ScreenProps } from '../../consts/routes';
import { useAppState } from '../../state/context';
import { MarketScreen } from '../market';
import { NotebookScreen } from '../notebook';

/** The notebook, or while a trip is on, market mode: so a trip survives a restart, and cannot be swiped away. */
export const HomeScreen = observer(function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const { isOn } = useAppState().market;
  return (
    <CaptureFrame offersBag={!isOn} onType={() => navigation.navigate('Typing')}>
      {isOn ? <MarketScreen /> : <NotebookScreen navigation={navigation} />}
    </CaptureFrame>
  );
});
