import {Component} from 'react';
import {Translation} from 'react-i18next';

import {FullScreenError} from './FullScreenError';

/** Catches a render error and offers to remount `children`, which returns to Home. */
export class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Translation>
        {t => (
          <FullScreenError
            title={t('common:crash.title')}
            message={t('common:crash.message')}
            actionLabel={t('common:crash.action')}
            onAction={() => this.setState({hasError: false})}
          />
        )}
      </Translation>
    );
  }
}
