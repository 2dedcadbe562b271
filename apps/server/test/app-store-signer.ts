import { generateKeyPairSync, sign, X509Certificate } from 'node:crypto';
import jsrsasign from 'jsrsasign';

/** Apple's library requires these marker extensions on the intermediate and leaf certificates. */
const INTERMEDIATE_MARKER = { extname: '1.2.840.113635.100.6.2.1', extn: { null: '' } };
const LEAF_MARKER = { extname: '1.2.840.113635.100.6.11.1', extn: { null: '' } };
const CERTIFICATE_AUTHORITY = { extname: 'basicConstraints', cA: true };

interface CertificateSubject {
  name: string;
  publicKey: string;
  privateKey: string;
}

interface AppStoreSigner {
  rootCertificate: Buffer;
  signTransaction: (payload: object) => string;
}

function createSubject(name: string): CertificateSubject {
  const keyPair = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  return { name: `/CN=${name}`, ...keyPair };
}

function issueCertificate(
  subject: CertificateSubject,
  issuer: CertificateSubject,
  extensions: { extname: string }[],
): Buffer {
  const certificate = new jsrsasign.KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    subject: { str: subject.name },
    issuer: { str: issuer.name },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: subject.publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer.privateKey,
  });
  return new X509Certificate(certificate.getPEM()).raw;
}

function encodeSegment(value: object): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

/** Signs transactions in the App Store's format with a newly generated certificate chain. */
export function createAppStoreSigner(ocspUrl?: string): AppStoreSigner {
  const root = createSubject('Test root');
  const intermediate = createSubject('Test intermediate');
  const leaf = createSubject('Test leaf');
  const ocsp = ocspUrl ? [{ extname: 'authorityInfoAccess', array: [{ ocsp: ocspUrl }] }] : [];
  const rootCertificate = issueCertificate(root, root, [CERTIFICATE_AUTHORITY]);
  const x5c = [
    issueCertificate(leaf, intermediate, [LEAF_MARKER, ...ocsp]),
    issueCertificate(intermediate, root, [CERTIFICATE_AUTHORITY, INTERMEDIATE_MARKER, ...ocsp]),
    rootCertificate,
  ].map((certificate) => certificate.toString('base64'));

  return {
    rootCertificate,
    signTransaction(payload) {
      const content = `${encodeSegment({ alg: 'ES256', x5c })}.${encodeSegment(payload)}`;
      const key = { key: leaf.privateKey, dsaEncoding: 'ieee-p1363' } as const;
      return `${content}.${sign('sha256', Buffer.from(content), key).toString('base64url')}`;
    },
  };
}
