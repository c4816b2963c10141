import {runWithChildSignal} from '../cancellation';
import {queryDoh} from '../dns/doh';
import {evaluateDmarc, findDmarcRecord} from './email/dmarc';
import {evaluateMx} from './email/mx';
import {checkSpf} from './email/spf';
import {requireValidInput, validateMailDomainInput} from './lookupInput';

/**
 * Resolves `{domain, domainExists, score, parts}`. Each of the three `parts` is
 * `{id, finding, points, maxPoints, records, sourceDomain}`, where `sourceDomain`
 * is set when the effective record belongs to another domain.
 */
export async function checkEmailDns(net, {domain: domainText, signal}) {
  const {domain} = requireValidInput(validateMailDomainInput, domainText);

  return runWithChildSignal(signal, async childSignal => {
    const queryDns = (name, type) =>
      queryDoh(net, {name, type, signal: childSignal});
    const queryTxt = async name => (await queryDns(name, 'TXT')).records;

    const [mxAnswer, spfPart, dmarcSearch] = await Promise.all([
      queryDns(domain, 'MX'),
      checkSpf(queryTxt, domain),
      findDmarcRecord(queryTxt, domain),
    ]);
    // Some name servers answer NXDOMAIN for a name that only lacks the queried type.
    const domainExists = mxAnswer.nameExists || spfPart.records.length > 0;
    const parts = [
      evaluateMx(mxAnswer.records),
      spfPart,
      evaluateDmarc(dmarcSearch, {domain, domainExists}),
    ];
    const score = parts.reduce((total, part) => total + part.points, 0);
    return {domain, domainExists, score, parts};
  });
}
