<!-- Written by "npm run icons". -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <group android:translateX="0" android:translateY="0">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M42,27h24a4,4 0 0 1 4,4v10a4,4 0 0 1 -4,4h-24a4,4 0 0 1 -4,-4v-10a4,4 0 0 1 4,-4zM42.5,29.5h23a2,2 0 0 1 2,2v9a2,2 0 0 1 -2,2h-23a2,2 0 0 1 -2,-2v-9a2,2 0 0 1 2,-2zM45,37.5h1.5a1,1 0 0 1 1,1v1a1,1 0 0 1 -1,1h-1.5a1,1 0 0 1 -1,-1v-1a1,1 0 0 1 1,-1zM50.5,35.5h1.5a1,1 0 0 1 1,1v3a1,1 0 0 1 -1,1h-1.5a1,1 0 0 1 -1,-1v-3a1,1 0 0 1 1,-1zM56,33.5h1.5a1,1 0 0 1 1,1v5a1,1 0 0 1 -1,1h-1.5a1,1 0 0 1 -1,-1v-5a1,1 0 0 1 1,-1zM61.5,31.5h1.5a1,1 0 0 1 1,1v7a1,1 0 0 1 -1,1h-1.5a1,1 0 0 1 -1,-1v-7a1,1 0 0 1 1,-1zM50,45h8v3h-8zM38,48h32q3,0 3.6,3l3,16h-45.2l3,-16q0.6,-3 3.6,-3zM40.5,53.5h5a2,2 0 0 1 2,2v4a2,2 0 0 1 -2,2h-5a2,2 0 0 1 -2,-2v-4a2,2 0 0 1 2,-2zM51.5,53.5h5a2,2 0 0 1 2,2v4a2,2 0 0 1 -2,2h-5a2,2 0 0 1 -2,-2v-4a2,2 0 0 1 2,-2zM62.5,53.5h5a2,2 0 0 1 2,2v4a2,2 0 0 1 -2,2h-5a2,2 0 0 1 -2,-2v-4a2,2 0 0 1 2,-2zM33.5,69h41a3,3 0 0 1 3,3v3a3,3 0 0 1 -3,3h-41a3,3 0 0 1 -3,-3v-3a3,3 0 0 1 3,-3zM49.25,72.25h9.5a1.25,1.25 0 0 1 1.25,1.25v0a1.25,1.25 0 0 1 -1.25,1.25h-9.5a1.25,1.25 0 0 1 -1.25,-1.25v0a1.25,1.25 0 0 1 1.25,-1.25z" />
    </group>
</vector>
