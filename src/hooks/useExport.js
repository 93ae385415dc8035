import {router, useLocalSearchParams, useNavigation} from 'expo-router';
import {useRef, useState} from 'react';
import {useSelector} from 'react-redux';
import {withProgress} from '~/common/progress';
import {exportFileName} from '~/formats/fileName';
import {writeMidi} from '~/formats/midi/writeMidi';
import {writeMusicXml} from '~/formats/musicxml/writeMusicXml';
import {selectSettings} from '~/redux/settings';
import {shareFile} from '~/services/files/files';
import {useProject} from './useProject';

const WRITERS = {midi: writeMidi, musicxml: writeMusicXml};

// Exports the project as it is in memory, so it works while saving fails.
export function useExport() {
  const opening = useProject();
  const {project} = opening;
  const {id} = useLocalSearchParams();
  const navigation = useNavigation();
  const {symbolStyle} = useSelector(selectSettings);
  const [format, setFormat] = useState('midi');
  const [includeMelody, setIncludeMelody] = useState(true);
  const [typedName, setName] = useState('');
  const [isSharing, setSharing] = useState(false);
  const [failure, setFailure] = useState(null);
  const isClosing = useRef(false);

  const fileName = project && exportFileName(typedName.trim() || project.name, project, format);

  function close() {
    // A share can end after a swipe, a tap or Android's back button has closed the sheet.
    if (isClosing.current || !navigation.isFocused()) return;
    isClosing.current = true;
    if (router.canGoBack()) router.back();
    else router.replace(project ? {pathname: '/editor', params: {id}} : '/');
  }

  async function confirm() {
    setSharing(true);
    setFailure(null);
    try {
      const bytes = WRITERS[format](project, {includeMelody, symbolStyle});
      await shareFile({name: fileName, bytes, format});
      close();
    } catch (error) {
      setFailure(error);
      setSharing(false);
    }
  }

  return {
    opening,
    formats: Object.keys(WRITERS),
    format,
    setFormat,
    includeMelody,
    setIncludeMelody,
    setName,
    fileName,
    isSharing,
    failure,
    confirm: () => withProgress(confirm)(),
    close,
  };
}
