import {useServices} from '../../contexts/ServicesContext';
import type {Source} from '../../data/types';
import {useAppDispatch, useWording} from '../../hooks/useStore';
import {attempt} from '../../store/saving';
import {Icon} from '../basics/Icon';
import {Inline, Stack} from '../basics/Stack';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';

export function SourceList({sources}: {sources: Source[]}) {
  const {language} = useWording();
  const {system} = useServices();
  const dispatch = useAppDispatch();
  return sources.map(({title, url}) =>
    url ? (
      <Touchable
        key={title.en}
        role="link"
        onPress={() =>
          dispatch(attempt(() => system.openUrl(url), 'openFailed'))
        }>
        <Inline>
          <Stack fill>
            <Text size="small" ink="accent">
              {title[language]}
            </Text>
          </Stack>
          <Icon name="external-link" ink="accent" size={16} />
        </Inline>
      </Touchable>
    ) : (
      <Text key={title.en} size="small" ink="muted">
        {title[language]}
      </Text>
    ),
  );
}
