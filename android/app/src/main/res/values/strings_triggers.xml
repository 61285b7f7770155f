<resources>
    <string name="first_tile" translatable="false">Tapwren 1</string>
    <string name="second_tile" translatable="false">Tapwren 2</string>
    <string name="third_tile" translatable="false">Tapwren 3</string>
</resources>
