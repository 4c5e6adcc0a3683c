/** The map and the pickers as plain views, whose props a test can read and call. */
import { View } from 'react-native';

export const fakeNativeViews = {
  map: {
    StoreMap: (props) => <View testID="store-map" {...props} />,
    providerIds: ['naver', 'kakao', 'google'],
    appId: 'test.postdue',
  },
  pickers: {
    presentation: 'sheet',
    DateTimePicker: (props) => <View testID="picker" {...props} />,
    OptionPicker: (props) => <View testID="picker" {...props} />,
  },
};
