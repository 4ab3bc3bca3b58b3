import type { ReactElement } from 'react';

import { ProfileForm } from '../../components/accounts/ProfileForm';
import { Unloaded } from '../../components/ui/Unloaded';
import { useProfile } from '../../hooks/accounts/useProfile';

export function EditProfileScreen(): ReactElement {
  const profile = useProfile();
  return profile.data ? <ProfileForm user={profile.data} /> : <Unloaded query={profile} />;
}
