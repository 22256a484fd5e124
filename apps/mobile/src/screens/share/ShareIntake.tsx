/** Receives what other apps share. Mounted once, whether or not anyone is signed in. */
export function ShareIntake(): null {
    return null;
}
