import {getPublicIdentity} from '../../../core/lookups/publicIdentity';
import {useNetworkTask} from '../../../hooks/useNetworkTask';
import {LookupFrame} from '../lookupParts/LookupFrame';
import {createIdentityReport} from './createIdentityReport';
import {IdentityResult} from './IdentityResult';

export function PublicIdentityScreen() {
  const task = useNetworkTask('internet', ({net, signal}) =>
    getPublicIdentity(net, {signal}),
  );
  return (
    <LookupFrame
      toolId="publicIdentity"
      icon="public"
      task={task}
      createReport={createIdentityReport}
      ResultView={IdentityResult}
    />
  );
}
