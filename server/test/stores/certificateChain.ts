import { generateKeyPairSync, X509Certificate } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { KJUR } from 'jsrsasign';

const AUTHORITY_EXTENSION = { extname: 'basicConstraints', cA: true };
// Apple's library requires these marker extensions.
const INTERMEDIATE_EXTENSION = { extname: '1.2.840.113635.100.6.2.1', extn: '0500' };
const LEAF_EXTENSION = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };

export function generateSigningKeys() {
  return generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

const generateIdentity = (name: string) => ({ name, ...generateSigningKeys() });
type Identity = ReturnType<typeof generateIdentity>;

/** Returns the certificate in DER. */
function issueCertificate(subject: Identity, issuer: Identity, extensions: { extname: string }[]) {
  const certificate = new KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    subject: { str: `/CN=${subject.name}` },
    issuer: { str: `/CN=${issuer.name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: subject.publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer.privateKey,
  });
  return new X509Certificate(certificate.getPEM()).raw;
}

/** Generates a root, an intermediate and a leaf in the shape of Apple's. */
export function generateCertificateChain(ocspUrl: string) {
  const [root, intermediate, leaf] = ['Root', 'Intermediate', 'Leaf'].map(generateIdentity);
  const ocspExtension = { extname: 'authorityInfoAccess', array: [{ ocsp: ocspUrl }] };
  const rootCertificate = issueCertificate(root, root, [AUTHORITY_EXTENSION]);
  const x5c = [
    issueCertificate(leaf, intermediate, [LEAF_EXTENSION, ocspExtension]),
    issueCertificate(intermediate, root, [
      AUTHORITY_EXTENSION,
      INTERMEDIATE_EXTENSION,
      ocspExtension,
    ]),
    rootCertificate,
  ].map((certificate) => certificate.toString('base64'));

  return {
    rootCertificate,
    signPayload: (payload: object) =>
      jwt.sign({ signedDate: Date.now(), ...payload }, leaf.privateKey, {
        header: { alg: 'ES256', x5c },
      }),
  };
}
