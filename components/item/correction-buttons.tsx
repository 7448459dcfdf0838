import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Correction, CorrectionGroup } from '../../state/corrections';
import { space } from '../../styles/theme';
import { Button } from '../controls/button';
import { Text } from '../controls/text';

interface CorrectionButtonsProps {
  groups: readonly CorrectionGroup[];
  isOnDark?: boolean;
  onChoose(correction: Correction): void;
}

export function CorrectionButtons({ groups, isOnDark, onChoose }: CorrectionButtonsProps): ReactNode {
  return groups.map(({ prompt, corrections }, groupIndex) => (
    <View key={groupIndex} role="group" aria-label={prompt} style={styles.group}>
      {!!prompt && (
        <Text size="sm" tone={isOnDark ? 'white' : 'text'}>
          {prompt}
        </Text>
      )}
      <View style={styles.buttons}>
        {corrections.map((correction, index) => (
          <Button
            key={`${index}/${correction.label}`}
            label={correction.label}
            look={isOnDark ? 'onDark' : 'secondary'}
            bulk="small"
            onPress={() => onChoose(correction)}
          />
        ))}
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  group: { gap: space.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
