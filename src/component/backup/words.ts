export const BACKUP_CAUTION = "The file holds your customers' details, so keep it private.";

export const CHECKING = {
  label: 'Checking the backup',
  failure: "Couldn't read that file. Save it to this device and choose it again.",
};

export const RESTORING = {
  label: 'Restoring',
  failure: "Couldn't restore, so nothing has changed. Try again.",
};
