const GPX_TYPE_IDENTIFIER = 'com.topografix.gpx';
const GPX_MIME_TYPE = 'application/gpx+xml';

/** Mail and chat apps on Android hide the file name, and often send GPX with a generic type. */
const ANDROID_MIME_TYPES = [
  GPX_MIME_TYPE,
  'application/gpx',
  'application/x-gpx+xml',
  'application/xml',
  'text/xml',
  'application/octet-stream',
];

/** `pathPattern` does not backtrack, so each number of dots in the path needs its own pattern. */
const ANDROID_PATH_PATTERNS = [1, 2, 3, 4].map((dotCount) => `${'.*\\\\.'.repeat(dotCount)}gpx`);

function createViewFilter(data) {
  return { action: 'VIEW', category: ['DEFAULT'], data };
}

module.exports = {
  infoPlist: {
    // iOS then hands over a copy in Documents/Inbox, which needs no security-scoped access.
    LSSupportsOpeningDocumentsInPlace: false,
    CFBundleDocumentTypes: [
      {
        CFBundleTypeName: 'GPX file',
        CFBundleTypeRole: 'Viewer',
        LSHandlerRank: 'Alternate',
        LSItemContentTypes: [GPX_TYPE_IDENTIFIER, 'public.xml'],
      },
    ],
    UTImportedTypeDeclarations: [
      {
        UTTypeIdentifier: GPX_TYPE_IDENTIFIER,
        UTTypeDescription: 'GPS Exchange Format',
        UTTypeConformsTo: ['public.xml'],
        UTTypeTagSpecification: {
          'public.filename-extension': ['gpx'],
          'public.mime-type': [GPX_MIME_TYPE],
        },
      },
    ],
  },
  intentFilters: [
    createViewFilter(ANDROID_MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType }))),
    createViewFilter(
      ANDROID_PATH_PATTERNS.map((pathPattern) => ({
        scheme: 'content',
        host: '*',
        mimeType: '*/*',
        pathPattern,
      }))
    ),
  ],
};
