import { useNavigation } from '@react-navigation/native';
import { LabelledButton, RoundButton } from './Buttons';
import { useStage } from './useStage';

export function Back({ adult = false }: { adult?: boolean }) {
  const navigation = useNavigation();
  const { control } = useStage();
  const button = {
    testID: 'back',
    label: 'Back',
    icon: 'back',
    onPress: navigation.goBack,
  } as const;
  return adult ? <LabelledButton {...button} /> : <RoundButton {...button} size={control} />;
}
