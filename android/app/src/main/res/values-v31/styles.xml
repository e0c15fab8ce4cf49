<resources>
    <!-- From Android 12, the system draws the launcher icon on this colour. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/body</item>
    </style>
</resources>
