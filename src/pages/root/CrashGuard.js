import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {router} from 'expo-router';
import {Component, useEffect} from 'react';
import {useTranslation} from '~/common/i18n';
import {Button} from '~/components/basics/Button';
import {Notice} from '~/components/basics/Notice';
import {Page} from '~/components/basics/Page';
import {useSaving} from '~/hooks/useSaving';

// Wraps each page, so that a crash leaves the store and the navigator standing.
export class CrashGuard extends Component {
  state = {crashed: false};

  static getDerivedStateFromError() {
    return {crashed: true};
  }

  leave = () => {
    router.dismissTo('/');
    this.setState({crashed: false});
  };

  render() {
    return this.state.crashed ? <CrashPage onLeave={this.leave} /> : this.props.children;
  }
}

function CrashPage({onLeave}) {
  const {t} = useTranslation();
  const {failed, saveNow} = useSaving();
  useEffect(() => {
    saveNow();
  }, [saveNow]);
  return (
    <Page>
      <Notice
        icon={faTriangleExclamation}
        title={t('root.crashed')}
        text={failed ? null : t('root.crashSaved')}>
        <Button label={t('root.toLibrary')} onPress={onLeave} />
      </Notice>
    </Page>
  );
}
