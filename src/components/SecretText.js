import {AppText} from './AppText';

/** A password in monospace, with digits in the accent colour to tell 0 from O and 1 from l. */
export function SecretText({password, align}) {
  return (
    <AppText variant="password" align={align}>
      {password.split(/(\d+)/).map((part, index) =>
        /\d/.test(part) ? (
          <AppText key={index} variant="password" color="accent">
            {part}
          </AppText>
        ) : (
          part
        ),
      )}
    </AppText>
  );
}
