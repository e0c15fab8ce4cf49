<resources>
    <string name="app_name">SmallBusinessInventory</string>
</resources>
