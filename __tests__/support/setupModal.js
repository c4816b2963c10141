import {Modal} from 'react-native';

// Tests run as iOS, but the preset's Modal lacks the event that iOS sends after a dismissal.
Modal.prototype.componentDidUpdate = function (previousProps) {
  if (previousProps.visible && !this.props.visible) {
    this.props.onDismiss?.();
  }
};
