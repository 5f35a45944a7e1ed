import testLogins from '../../accounts.json';
import { CommandButton } from './CommandButton';

const { accounts } = testLogins;

const LOGINS = [
  { label: 'Retailer', ...accounts.retailer },
  { label: 'Picker', ...accounts.picker },
  { label: 'Second picker', ...accounts.secondPicker },
  { label: 'Retailer with an empty store', ...accounts.newRetailer },
  { label: 'Suspended retailer', ...accounts.suspendedRetailer },
];

async function copyText(text: string): Promise<string> {
  await navigator.clipboard.writeText(text);
  return `Copied ${text}`;
}

export function LoginsPanel() {
  return (
    <section className="card">
      <h2>
        Test logins <small>Click to copy</small>
      </h2>
      <ul>
        {LOGINS.map(({ label, email, password }) => (
          <li key={email} className="login">
            <strong>{label}</strong>
            <div className="actions">
              <CommandButton label={email} runCommand={() => copyText(email)} />
              <CommandButton
                label={password}
                runCommand={() => copyText(password)}
              />
            </div>
          </li>
        ))}
      </ul>
    </section>
  );
}
