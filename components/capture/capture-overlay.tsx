import { observer } from 'mobx-react';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type ScrollViewInstance } from 'react-native';
import { LIMITS } from '../../core/model/limits';
import { useEscape } from '../../hooks/use-escape';
import { useAppState } from '../../state/context';
import { color, radius, size, space } from '../../styles/theme';
import { Button } from '../controls/button';
import { Handwriting } from '../controls/handwriting';
import { Text } from '../controls/text';
import { Chips } from '../item/chips';
import { AboveKeyboard } from '../layout/above-keyboard';
import { Banner } from '../layout/banner';
import { Column } from '../layout/column';
import { BlockedCard, DownloadCard } from './blocked-card';
import { LevelMeter } from './level-meter';
import { ReviewStrip } from './review-strip';

const STATUS = { starting: 'starting', listening: 'listening', tail: 'finishing', finishing: 'finishing' } as const;

const Hearing = observer(function Hearing({ phase }: { phase: keyof typeof STATUS }) {
  const { t } = useTranslation();
  const { capture } = useAppState();
  const { items, removals, leftOut } = capture.forming;
  return (
    <>
      <Chips items={items} removals={removals} />
      {leftOut !== '' && <Banner text={t('add.overLimit', LIMITS)} />}
      <LevelMeter />
      <View>
        <Text role="status" size="lg" weight="medium" tone="white" centered>
          {t(`capture.${STATUS[phase]}`)}
        </Text>
        <Text size="sm" tone="white" centered>
          {phase === 'listening' ? t(capture.isHandsFree ? 'capture.tapToEnd' : 'capture.release') : ' '}
        </Text>
      </View>
    </>
  );
});

/** Covers the screen from touch-down until the items are added. The bag stays above it. */
export const CaptureOverlay = observer(function CaptureOverlay({ onType }: { onType(): void }) {
  const { t } = useTranslation();
  const { capture, review } = useAppState();
  const { phase, transcript, blocker, downloadPercent } = capture;
  const scroller = useRef<ScrollViewInstance>(null);
  useEscape(capture.cancel);
  const typeInstead = (): void => {
    capture.cancel();
    onType();
  };
  return (
    <AboveKeyboard style={styles.veil}>
      <Column>
        {!review.form && (
          <Button
            label={t('common.cancel')}
            look="onDark"
            bulk="small"
            onPress={capture.cancel}
            style={styles.cancel}
          />
        )}
        {phase === 'idle' && !blocker ? (
          <ReviewStrip transcript={transcript.text} />
        ) : (
          <ScrollView
            ref={scroller}
            onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
            style={styles.aboveBag}
            contentContainerStyle={styles.content}
          >
            {transcript.text !== '' && (
              <View style={styles.transcript}>
                <Handwriting>{transcript.text}</Handwriting>
              </View>
            )}
            {downloadPercent !== null && <DownloadCard percent={downloadPercent} onType={typeInstead} />}
            {phase !== 'idle' && <Hearing phase={phase} />}
            {blocker && <BlockedCard blocker={blocker} onType={typeInstead} />}
          </ScrollView>
        )}
      </Column>
    </AboveKeyboard>
  );
});

const styles = StyleSheet.create({
  veil: { ...StyleSheet.absoluteFill, backgroundColor: color.veil },
  cancel: { alignSelf: 'flex-end', margin: space.md },
  aboveBag: { marginBottom: size.bag + space.xxl + space.sm },
  content: { flexGrow: 1, justifyContent: 'flex-end', gap: space.lg, padding: space.lg },
  transcript: { padding: space.xl, borderRadius: radius.lg, backgroundColor: color.paper },
});
