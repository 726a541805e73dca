/** The label and the legal weight of each kind of section. */
export const SECTION_KINDS = {
  rule: {
    label: 'Rule',
    name: 'Regulation',
    weight: 'Binding law',
    explanation:
      'Text of an EU regulation. It must be complied with wherever it applies. The Official Journal holds the authentic wording.',
  },
  cs: {
    label: 'CS',
    name: 'Certification specification',
    weight: 'Binding once it is part of your approval',
    explanation:
      'A technical standard from EASA. It is not law by itself, but it binds when it is part of a certification basis or an approved scheme. A deviation needs approval.',
  },
  amc: {
    label: 'AMC',
    name: 'Acceptable means of compliance',
    weight: 'One accepted way to comply',
    explanation:
      'Not law by itself. If you follow it, you are presumed to meet the rule. Another way is possible if you show that it complies, usually with your authority’s approval.',
  },
  gm: {
    label: 'GM',
    name: 'Guidance material',
    weight: 'Not binding',
    explanation:
      'Explains or illustrates a rule, CS or AMC. It sets no requirement, and following it does not prove compliance.',
  },
};
