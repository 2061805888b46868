import type {PressableProps} from 'react-native';

/** A phone's keyboard presses any control by itself. */
export const choiceKeys: (props: PressableProps) => object = () => ({});
