<!-- Android 9 to 11. The newest sales can be in the write-ahead log alone. -->
<full-backup-content>
    <include domain="database" path="books.sqlite" requireFlags="clientSideEncryption" />
    <include domain="database" path="books.sqlite-wal" requireFlags="clientSideEncryption" />
    <include domain="database" path="books.sqlite" requireFlags="deviceToDeviceTransfer" />
    <include domain="database" path="books.sqlite-wal" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
