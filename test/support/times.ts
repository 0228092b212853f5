// Wall times in Vienna on the weekend that most tests play in.
export const friday = (clock) => `2027-01-15T${clock}:00+01:00`;
export const saturday = (clock) => `2027-01-16T${clock}:00+01:00`;
