import { Platform, Share } from 'react-native';
import { AndroidDatePicker, IosDatePicker } from './NativeDatePickers';
import type { PlatformServices } from './platformServices';

export const nativeServices: PlatformServices = {
  async shareText(message) {
    await Share.share({ message });
  },
  DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
};
