import "./phone/main";
