export const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
export const NOT_ASKED = { status: 'undetermined', granted: false, canAskAgain: true };
export const REFUSED = { status: 'denied', granted: false, canAskAgain: true };
export const REFUSED_FOR_GOOD = { status: 'denied', granted: false, canAskAgain: false };
