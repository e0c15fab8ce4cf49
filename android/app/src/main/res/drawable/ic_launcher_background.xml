<!-- Written by "npm run icons". -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <group android:translateX="0" android:translateY="0">
        <path android:fillColor="#0A6A65" android:fillType="evenOdd" android:pathData="M0,0h108a0,0 0 0 1 0,0v108a0,0 0 0 1 0,0h-108a0,0 0 0 1 0,0v-108a0,0 0 0 1 0,0z" />
    </group>
</vector>
