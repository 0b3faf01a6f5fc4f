export const confirmationMail = ({ title, summary, notices, sections, notes }, orderAddress) => ({
  subject: `${title}: ${summary}`,
  text: [
    `${summary}.`,
    ...notices,
    ...sections.map(section => [section.title, ...section.rows.map(row => `  ${row.label}: ${row.value}`)].join('\n')),
    `See this order and download its confirmation as a PDF: ${orderAddress}`,
    ...notes,
  ].join('\n\n'),
});

export const confirmationDocument = ({ title, summary, number, issued_at, notices, sections, notes }) => ({
  title,
  subtitle: summary,
  footer: [`Confirmation ${number}`],
  createdAt: issued_at,
  blocks: [
    ...notices.map(text => ({ kind: 'notice', text })),
    ...sections.flatMap(section => [
      { kind: 'heading', text: section.title },
      { kind: 'facts', rows: section.rows },
    ]),
    ...notes.map(text => ({ kind: 'note', text })),
  ],
});
