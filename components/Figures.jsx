// Labelled figures, one to a line. Each of `rows` is `[label, value, testID]`.
import { View } from 'react-native';

import { palette } from '@/constants/palette';
import { shared } from '@/constants/styles';

import { Text } from './Text';

export const Figures = ({ rows }) => (
  <View style={shared.lines}>
    {rows.map(([label, value, testID], index) => (
      <View key={index} accessible style={shared.spread}>
        <Text color={palette.secondary}>{label}</Text>
        <Text kind="amount" testID={testID}>
          {value}
        </Text>
      </View>
    ))}
  </View>
);
