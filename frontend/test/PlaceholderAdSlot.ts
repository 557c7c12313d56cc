import { createElement } from 'react';

/** It loads React Native only when rendered, so that plain Node tests can create fake services. */
export default function PlaceholderAdSlot() {
  const { Text } = jest.requireActual('react-native');
  return createElement(Text, null, 'Ad placeholder');
}
