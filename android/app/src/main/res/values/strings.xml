<resources>
    <string name="app_name">Inventory</string>
</resources>
