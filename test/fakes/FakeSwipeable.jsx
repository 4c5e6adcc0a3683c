import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

/** ReanimatedSwipeable without gestures. A test opens it through its view's `onSwipe`. */
export function FakeSwipeable({ ref, renderRightActions, children }) {
  const [isOpen, setIsOpen] = useState(false);
  const closeRow = () => setIsOpen(false);
  useImperativeHandle(ref, () => ({ close: closeRow, reset: closeRow }));

  return (
    <View testID="swipeable" isOpen={isOpen} onSwipe={() => setIsOpen(true)}>
      {children}
      {isOpen && renderRightActions()}
    </View>
  );
}
