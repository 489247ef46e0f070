// The engine words these itself, and puts any data of ours between quotes.
const ENGINE_ERRORS = ['TypeError', 'ReferenceError', 'RangeError'];

const scrubException = ({ type, value = '', stacktrace, mechanism }) => ({
  type,
  value: ENGINE_ERRORS.includes(type)
    ? value.replace(/['"“].*['"”]|:.*/s, '…')
    : 'Message withheld',
  stacktrace,
  mechanism,
});

/** Any message may quote a task or an address, so a report keeps only what failed and where. */
export function scrubReport({
  breadcrumbs,
  extra,
  logentry,
  message,
  request,
  user,
  exception,
  ...report
}) {
  return {
    ...report,
    user: user?.id ? { id: user.id } : undefined,
    exception: exception && { values: exception.values.map(scrubException) },
  };
}
