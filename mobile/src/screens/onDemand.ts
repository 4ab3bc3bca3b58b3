// One chunk, which the web app loads after Today shows. Metro would put what several chunks share into the first script.
export { AccountsScreen } from './admin/AccountsScreen';
export { AdminScreen } from './admin/AdminScreen';
export { CodesScreen } from './admin/CodesScreen';
export { RewardEditorScreen } from './admin/RewardEditorScreen';
export { OnboardingScreen } from './accounts/OnboardingScreen';
export { ProfileScreen } from './accounts/ProfileScreen';
export { LevelUpSheet } from '../components/progress/LevelUpSheet';
export { ChallengeScreen } from './challenges/ChallengeScreen';
export { CommunitiesScreen } from './communities/CommunitiesScreen';
export { CommunityScreen } from './communities/CommunityScreen';
export { RewardScreen } from './rewards/RewardScreen';
export { RewardsScreen } from './rewards/RewardsScreen';

export { ManageScreen } from './challenges/ManageScreen';
export { PickerScreen } from './challenges/PickerScreen';

export { PermissionsScreen } from './accounts/PermissionsScreen';
export { PushUpsScreen } from './activities/PushUpsScreen';
export { TrackerScreen } from './activities/TrackerScreen';
export { FoodScreen } from './food/FoodScreen';

export { EditProfileScreen } from './accounts/EditProfileScreen';
export { PasswordScreen } from './accounts/PasswordScreen';
export { PrivacyScreen } from './accounts/PrivacyScreen';
export { ResetScreen } from './accounts/ResetScreen';
export { PaywallScreen } from './billing/PaywallScreen';
export { SubscriptionsScreen } from './billing/SubscriptionsScreen';
export { CoachScreen } from './coach/CoachScreen';
export { LeaderboardScreen } from './communities/LeaderboardScreen';
export { ChallengeEditorScreen } from './creator/ChallengeEditorScreen';
export { CommunityEditorScreen } from './creator/CommunityEditorScreen';
export { CreatorScreen } from './creator/CreatorScreen';
export { StudioScreen } from './creator/StudioScreen';
export { LiveScreen } from './live/LiveScreen';
export { BugReportScreen } from './reports/BugReportScreen';
