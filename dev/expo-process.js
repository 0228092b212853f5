// Expo's command line, tied to its parent: it stops even when the parent is killed outright.
process.on('disconnect', () => process.kill(process.pid));
if (process.connected) await import('expo/bin/cli');
