import { POLLING, useListMailQuery } from './simulatorApi';

const URL_PATTERN = /(https?:\/\/\S+)/;

export function MailPanel() {
  const messages = useListMailQuery(undefined, POLLING).data ?? [];
  return (
    <section className="card">
      <h2>Received mail</h2>
      {messages.length === 0 && (
        <p className="empty">
          Invites, password resets and support requests arrive here.
        </p>
      )}
      <ul>
        {messages
          .map((message, index) => (
            <li key={index}>
              <details open={index === messages.length - 1}>
                <summary>
                  <strong>{message.subject}</strong>
                  <p>To {message.to}</p>
                </summary>
                <LinkedText text={message.text} />
              </details>
            </li>
          ))
          .reverse()}
      </ul>
    </section>
  );
}

function LinkedText({ text }: { text: string }) {
  return (
    <p className="mail-text">
      {text
        .trim()
        .split(URL_PATTERN)
        .map((part, index) =>
          URL_PATTERN.test(part) ? (
            <a key={index} href={part} target="_blank" rel="noreferrer">
              {part}
            </a>
          ) : (
            part
          ),
        )}
    </p>
  );
}
