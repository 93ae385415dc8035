import {useCallback, useEffect, useMemo, useRef} from 'react';
import {FlatList} from 'react-native';
import {useTranslation} from '~/common/i18n';
import {useScreenSize} from '~/common/useScreenSize';
import {createDateFormatter} from './formatDate';
import {ProjectRow, rowHeight} from './ProjectRow';

const keyOf = row => row.id;

export function ProjectList({rows, actions}) {
  const {language} = useTranslation();
  const {isPhone, textScale} = useScreenSize();
  const height = rowHeight(textScale);
  const formatDate = useMemo(() => createDateFormatter(language), [language]);

  // A project that was just made, renamed or edited moves to the top, so follow it there.
  const list = useRef(null);
  const newest = rows[0].updatedAt;
  useEffect(() => {
    list.current.scrollToOffset({offset: 0, animated: false});
  }, [newest]);

  const renderRow = useCallback(
    ({item}) => (
      <ProjectRow
        row={item}
        date={item.updatedAt ? formatDate(new Date(item.updatedAt), new Date()) : ''}
        height={height}
        isPhone={isPhone}
        actions={actions}
      />
    ),
    [actions, formatDate, height, isPhone],
  );

  return (
    <FlatList
      ref={list}
      data={rows}
      keyExtractor={keyOf}
      renderItem={renderRow}
      getItemLayout={(data, index) => ({length: height, offset: height * index, index})}
      initialNumToRender={14}
      windowSize={3}
    />
  );
}
