import {readConfiguration} from '../server/src/configuration';
import {TEST_LOGINS, TEST_PASSWORD} from './seed/testLogins';
import {developmentConfigurationSchema} from './server/configuration';
import {
  startDevelopmentServer,
  type DevelopmentUrls,
} from './server/startDevelopmentServer';

function formatSummary(
  {apiUrl, metroUrl}: DevelopmentUrls,
  databaseName: string,
): string {
  const loginLines = Object.values(TEST_LOGINS).map(
    ({email, displayName, role}) =>
      `  ${email.padEnd(20)}${displayName} (${role ?? 'no access'})`,
  );
  return `
Chartwren is running. E-mail is printed here. Press Ctrl-C to stop.

  Preview   ${metroUrl}
  Metro     ${metroUrl}
  API       ${apiUrl}
  Database  ${databaseName}

Test logins, with the password ${TEST_PASSWORD}
${loginLines.join('\n')}
`;
}

async function startDevelopment(): Promise<void> {
  const configuration = readConfiguration(developmentConfigurationSchema);
  const urls = await startDevelopmentServer(configuration);
  console.log(formatSummary(urls, configuration.DEV_DATABASE_NAME));
}

// Every server runs in this process, and Metro's workers end with it.
process.on('SIGINT', () => process.exit(0));
process.on('SIGTERM', () => process.exit(0));

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
