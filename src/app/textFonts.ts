import fredoka from '@assets/fonts/Fredoka_600SemiBold.ttf';
import nunito from '@assets/fonts/Nunito_700Bold.ttf';
import { typeface } from '@/constants/theme';

export const TEXT_FONTS = { [typeface.display]: fredoka, [typeface.body]: nunito };
