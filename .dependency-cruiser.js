// Imports point down this list only.
const layers = [
  '^test/',
  '^scripts/',
  '^dev/',
  '^index\\.ts$',
  '^src/shell/',
  '^src/navigation/(?!routes/)',
  '^src/screens/',
  '^src/navigation/routes/',
  '^src/features/',
  '^src/(hooks|ui)/',
  '^src/store/',
  '^src/services/phone/',
  '^src/services/(?!phone/)',
  '^src/(theme|i18n)/',
  '^src/lib/',
];

module.exports = {
  forbidden: [
    ...layers.slice(1).map((path, index) => ({
      name: 'imports-point-down',
      from: { path },
      to: { path: layers.slice(0, index + 1) },
    })),
    { name: 'no-cycles', from: {}, to: { circular: true } },
    {
      name: 'the-entry-hands-the-phone-in',
      from: { path: '^src/(?!services/phone/)' },
      to: { path: '^src/services/phone/' },
    },
    {
      name: 'rules-and-runners-need-no-react',
      from: { path: '^src/(lib|i18n|services/(?!phone/))' },
      to: { path: 'node_modules/@?(react|expo)', dependencyTypesNot: ['type-only'] },
    },
  ].map((rule, index) => ({ ...rule, name: `${rule.name}-${index}`, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
  },
};
