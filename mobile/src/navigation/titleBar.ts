import { colors, typography } from '../theme/tokens';

export const titleBar = {
  headerStyle: { backgroundColor: colors.brand },
  headerTintColor: colors.onColor,
  headerTitleStyle: { ...typography.heading, fontFamily: 'System' },
  headerShadowVisible: false,
};
