<!-- Android 12 and later. The newest sales can be in the write-ahead log alone. -->
<data-extraction-rules>
    <cloud-backup disableIfNoEncryptionCapabilities="true">
        <include domain="database" path="books.sqlite" />
        <include domain="database" path="books.sqlite-wal" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="books.sqlite" />
        <include domain="database" path="books.sqlite-wal" />
    </device-transfer>
</data-extraction-rules>
