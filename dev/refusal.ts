/** A reason not to start that the developer can mend. It is printed as one line. */
export class Refusal extends Error {}
