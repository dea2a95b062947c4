import type {NavigationContainerRef} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {procedureIdOf} from '../domain/links';
import {useAppDispatch, useHomeSelector} from '../hooks/useStore';
import {selectProcedure} from '../store/selectors';
import {linkFollowed} from '../store/sessionSlice';
import type {StackRoutes} from './routes';

/**
 * Opens the pending link over Home, or Home alone if it names nothing known.
 * Returns the container's `onReady`.
 */
export function useLinkFollower(
  navigation: NavigationContainerRef<StackRoutes>,
) {
  const dispatch = useAppDispatch();
  const [ready, setReady] = useState(false);
  const link = useHomeSelector(state => state.session.pendingLink);
  const id = useHomeSelector(state => {
    const linked = link && procedureIdOf(link);
    return linked ? selectProcedure(state, linked)?.id : undefined;
  });

  useEffect(() => {
    if (ready && link) {
      dispatch(linkFollowed());
      navigation.reset({
        routes: [
          {name: 'Tabs'},
          ...(id ? [{name: 'Detail', params: {id}}] : []),
        ],
      });
    }
  }, [ready, link, id, navigation, dispatch]);

  return () => setReady(true);
}
