import { encode, tag, withCrcTag } from 'promptparse';

const CRC_TAG_ID = '63';

/** Returns the EMVCo payload of a dynamic QR for a fictitious merchant. */
export function buildQrisPayload(referenceNo: string, amount: number): string {
  const merchantAccount = [
    tag('00', 'COM.EXAMPLE.WWW'),
    tag('01', '936000000000000000'),
    tag('02', 'TEST'),
    tag('03', 'UMI'),
  ];
  const fields = {
    formatVersion: tag('00', '01'),
    dynamicInitiation: tag('01', '12'),
    merchantAccount: tag('26', encode(merchantAccount)),
    taxiCategory: tag('52', '4121'),
    rupiahCurrency: tag('53', '360'),
    amount: tag('54', String(amount)),
    country: tag('58', 'ID'),
    merchantName: tag('59', 'JEKPAS TEST'),
    merchantCity: tag('60', 'SURABAYA'),
    reference: tag('62', encode([tag('05', referenceNo)])),
  };
  return withCrcTag(encode(Object.values(fields)), CRC_TAG_ID);
}
