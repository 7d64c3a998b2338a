import { spawnSync } from "node:child_process";

import {
  listNativeSources,
  parseSwift,
  readSource,
  REPOSITORY_ROOT,
} from "./support/native-sources";

function findSyntaxErrors(source) {
  const errorNodes = parseSwift(source).findAll({ rule: { kind: "ERROR" } });
  return errorNodes.map((node) => `line ${node.range().start.line + 1}: ${node.text()}`);
}

describe("Swift", () => {
  it.each(listNativeSources(".swift"))("parses %s", (filePath) => {
    expect(findSyntaxErrors(readSource(filePath))).toEqual([]);
  });

  it("is checked by a parser that reports a syntax error", () => {
    expect(findSyntaxErrors("func send( { let = }")).not.toEqual([]);
  });

  it("reports each VoIP push to CallKit synchronously and unconditionally", () => {
    const root = parseSwift(readSource("modules/deskline-native/ios/VoipPushReceiver.swift"));
    const handler = root.find({
      rule: { kind: "function_declaration", regex: "didReceiveIncomingPushWith" },
    });
    const statements = handler.find({ rule: { kind: "statements" } }).children();
    const [lastStatement, ...earlierStatements] = statements.reverse();

    expect({
      earlierKinds: new Set(earlierStatements.map((statement) => statement.kind())),
      lastCall: lastStatement.text().split("(")[0],
    }).toEqual({
      earlierKinds: new Set(["property_declaration"]),
      lastCall: "RNCallKeep.reportNewIncomingCall",
    });
  });
});

const canLintKotlin = process.env.CI === "true" || !spawnSync("ktlint", ["--version"]).error;

(canLintKotlin ? describe : describe.skip)("Kotlin (skipped without ktlint on PATH)", () => {
  it("passes ktlint", () => {
    const options = { cwd: REPOSITORY_ROOT, encoding: "utf8" };
    const result = spawnSync("ktlint", listNativeSources(".kt"), options);
    expect(result).toMatchObject({ status: 0, stdout: "" });
  });
});
