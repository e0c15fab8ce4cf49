<resources>
    <color name="body">#E9E5DD</color>
    <color name="main">#0A6A65</color>
    <bool name="is_light">true</bool>
</resources>
