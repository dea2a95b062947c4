import {useEffect} from 'react';
import {useAppDispatch, useAppSelector} from '../hooks/useStore';
import {OnboardingScreen} from '../screens/Onboarding/OnboardingScreen';
import {PermissionScreen} from '../screens/Onboarding/PermissionScreen';
import {linkFollowed} from '../store/sessionSlice';
import type {RootState} from '../store/store';
import {Navigator} from './Navigator';

function selectStage({storage: {generation, household}}: RootState) {
  if (!household) {
    return generation === 0 ? 'loading' : 'onboarding';
  }
  const {prompts, profile} = household;
  return prompts.permissionAsked || !profile.notificationsOn
    ? 'ready'
    : 'permission';
}

export function Root() {
  const dispatch = useAppDispatch();
  const stage = useAppSelector(selectStage);
  const generation = useAppSelector(state => state.storage.generation);
  const link = useAppSelector(state => state.session.pendingLink);

  // With no profile a link leads to Onboarding, and no further.
  useEffect(() => {
    if (link && stage === 'onboarding') {
      dispatch(linkFollowed());
    }
  }, [link, stage, dispatch]);

  switch (stage) {
    case 'loading':
      return null;
    case 'onboarding':
      return <OnboardingScreen />;
    case 'permission':
      return <PermissionScreen />;
    case 'ready':
      // A restored record starts on Home, with no text of the old one in a field.
      return <Navigator key={generation} />;
  }
}
