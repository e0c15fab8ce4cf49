<resources>
    <color name="body">#1B1A18</color>
    <color name="main">#6ADBC6</color>
    <bool name="is_light">false</bool>
</resources>
